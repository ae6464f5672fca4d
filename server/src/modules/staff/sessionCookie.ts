import type { CookieOptions, Request, Response } from 'express';
import type { Config } from '../../config.ts';
import { STAFF_SESSION_LIFETIME_MS } from './staffSession.service.ts';

export const SESSION_COOKIE_NAME = 'staff_session';
const SESSION_COOKIE_PATTERN = new RegExp(`(?:^|; *)${SESSION_COOKIE_NAME}=([^;]+)`);

function getCookieOptions({ PUBLIC_URL }: Config): CookieOptions {
  return { httpOnly: true, sameSite: 'strict', secure: new URL(PUBLIC_URL).protocol === 'https:', path: '/admin' };
}

export function readSessionCookie(request: Request): string {
  return SESSION_COOKIE_PATTERN.exec(request.headers.cookie ?? '')?.[1] ?? '';
}

export function setSessionCookie(config: Config, response: Response, token: string): void {
  response.cookie(SESSION_COOKIE_NAME, token, { ...getCookieOptions(config), maxAge: STAFF_SESSION_LIFETIME_MS });
}

export function clearSessionCookie(config: Config, response: Response): void {
  response.clearCookie(SESSION_COOKIE_NAME, getCookieOptions(config));
}
