import type { Module } from '../module.ts';
import { chatErrors } from './chat.errors.ts';
import {
  chatLockedEvent,
  chatUnlockedEvent,
  messageRemovedEvent,
  newMessageEvent,
  readEvent,
  typingEvent,
} from './chat.events.ts';
import { chatRoutes } from './chat.routes.ts';
import { chatSocketHandlers } from './chat.socketHandlers.ts';
import { messageModel } from './message.model.ts';
import { threadModel } from './thread.model.ts';
import { threadMemberModel } from './threadMember.model.ts';

export const chatModule: Module = {
  models: [threadModel, threadMemberModel, messageModel],
  routes: chatRoutes,
  errors: chatErrors,
  serverEvents: [newMessageEvent, messageRemovedEvent, chatLockedEvent, chatUnlockedEvent, typingEvent, readEvent],
  socketHandlers: chatSocketHandlers,
};
