// Messengers do not open custom URL schemes, so an invite link leads to this page first.
import { readFileSync } from 'node:fs';

import type { Language } from '@harupum/domain/account';
import { formatInviteCode, inviteCodeSchema } from '@harupum/domain/invite';
import Mustache from 'mustache';
import { z } from 'zod';

import type { App } from '../context.ts';
import { getRequestLanguage } from '../http/language.ts';

const PAGE_TEMPLATE = readFileSync(new URL('invitePage.mustache', import.meta.url), 'utf8');

const ENGLISH_TEXTS = {
  appName: 'Harupum',
  title: "You're invited to a team",
  message: 'Open the app to see the team before you join.',
  codeLabel: 'Invite code',
  openApp: 'Open in Harupum',
  manualSteps: "If the app doesn't open, tap Projects, then Join team, and enter this code.",
  invalidTitle: "This invite link isn't complete",
  invalidMessage: 'Ask the leader to send it again.',
};

const PAGE_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  ko: {
    appName: '하루품',
    title: '팀에 초대받았어요',
    message: '앱에서 현장을 확인하고 참여하세요.',
    codeLabel: '초대 코드',
    openApp: '하루품 앱에서 열기',
    manualSteps: '앱이 열리지 않으면 하루품의 ‘현장’에서 ‘팀 참여’를 누르고 이 코드를 넣어 주세요.',
    invalidTitle: '초대 링크가 올바르지 않아요',
    invalidMessage: '팀장에게 링크를 다시 받아 주세요.',
  },
};

/** The page does not look the code up, so it tells a signed-out caller nothing about any team. */
export function registerInvitePage(app: App): void {
  app.get(
    '/join/:code',
    {
      schema: {
        summary: 'Get the HTML page that opens an invite in the app',
        params: z.object({ code: z.string() }),
      },
    },
    (request, reply) => {
      const language = getRequestLanguage(request);
      const { data: code } = inviteCodeSchema.safeParse(request.params.code);
      const invite = code && { code, formattedCode: formatInviteCode(code) };
      return reply
        .code(invite ? 200 : 404)
        .type('text/html; charset=utf-8')
        .send(Mustache.render(PAGE_TEMPLATE, { ...PAGE_TEXTS[language], language, invite }));
    },
  );
}
