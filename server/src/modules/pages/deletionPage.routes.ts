import express, { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { convertToApiError } from '../../http/errorHandler.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { publicGuard } from '../../http/route.ts';
import { parseInput } from '../../http/validation.ts';
import { deleteAccountWithCode } from '../account/deletion.service.ts';
import { codeRequestSchema, codeVerificationSchema } from '../auth/auth.schemas.ts';
import { CODE_ATTEMPT_IP_LIMIT, CODE_REQUEST_IP_LIMIT, sendLoginCode } from '../auth/loginCode.service.ts';
import { definePage } from './pageRenderer.ts';

interface Form {
  rateLimit: RateLimit;
  renderForm: ReturnType<typeof definePage>;
  validationMessage: string;
  /** Resolves to the next page. */
  submitFields: (context: Context, fields: object) => Promise<string>;
}

const MAX_FORM_SIZE = '4kb';
const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';
const ERROR_MESSAGES: Partial<Record<string, string>> = {
  invalid_code: 'Wrong or expired code.',
  rate_limited: 'Too many tries. Please try again later.',
  mail_unavailable: "We couldn't send the email. Try again in a moment.",
};

const formFieldsSchema = z.object({ email: z.string(), code: z.string().optional() }).catch({ email: '' });

const renderEmailForm = definePage('deletionEmail', 'Delete your account');
const renderCodeForm = definePage('deletionCode', 'Check your email');
const renderResult = definePage('deletionResult', 'Your account is deleted');

const EMAIL_FORM: Form = {
  rateLimit: CODE_REQUEST_IP_LIMIT,
  renderForm: renderEmailForm,
  validationMessage: 'Enter a valid email address.',
  async submitFields(context, fields) {
    const { email } = parseInput(codeRequestSchema, fields);
    // Every address gets a code, so that the page does not reveal who is a member.
    await sendLoginCode(context, email, 'account_deletion');
    return renderCodeForm(context, { email, isResend: 'code' in fields });
  },
};

const CODE_FORM: Form = {
  rateLimit: CODE_ATTEMPT_IP_LIMIT,
  renderForm: renderCodeForm,
  validationMessage: 'Enter the six digits from the email.',
  async submitFields(context, fields) {
    const { email, code } = parseInput(codeVerificationSchema, fields);
    const isDeleted = await deleteAccountWithCode(context, email, code);
    return renderResult(context, isDeleted ? { isDeleted } : { email, title: 'No account found' });
  },
};

/** A failure shows the form again, with its input and the error. */
function createFormHandler(context: Context, form: Form): RequestHandler {
  return async (request, response) => {
    const fields = formFieldsSchema.parse(request.body);
    response.set('Cache-Control', 'no-store');
    try {
      const { callerId } = await publicGuard.authenticate(context, request);
      await context.rateLimiter.consume(form.rateLimit, callerId);
      response.send(await form.submitFields(context, fields));
    } catch (error) {
      const { status, code } = convertToApiError(error, context.logger);
      const message = code === 'validation_failed' ? form.validationMessage : ERROR_MESSAGES[code];
      response.status(status).send(form.renderForm(context, { ...fields, error: message ?? FALLBACK_MESSAGE }));
    }
  };
}

export function createDeletionRouter(context: Context): Router {
  return Router()
    .use(express.urlencoded({ limit: MAX_FORM_SIZE }))
    .get(['/', '/confirm'], (_request, response) => response.send(renderEmailForm(context, { email: '' })))
    .post('/', createFormHandler(context, EMAIL_FORM))
    .post('/confirm', createFormHandler(context, CODE_FORM));
}
