import type { Language } from '@harupum/domain/account';
import { SIGN_IN_CODE_TTL_MS } from '@harupum/domain/auth';
import { MS_PER_MINUTE } from '@harupum/domain/time';

const TTL_MINUTES = SIGN_IN_CODE_TTL_MS / MS_PER_MINUTE;

export interface CodeMessages {
  mailSubject: string;
  mailText: string;
  /** Fits one SMS segment. */
  smsText: string;
}

export function formatCodeMessages(code: string, language: Language): CodeMessages {
  const messages: Record<Language, CodeMessages> = {
    ko: {
      mailSubject: `[하루품] 인증번호 ${code}`,
      mailText: `하루품 인증번호: ${code}\n\n${TTL_MINUTES}분 안에 앱에 입력해 주세요. 다른 사람에게 알려 주지 마세요.\n요청한 적이 없다면 이 메일은 무시해도 돼요.`,
      smsText: `[하루품] 인증번호 ${code}\n${TTL_MINUTES}분 안에 입력해 주세요.`,
    },
    en: {
      mailSubject: `[Harupum] Sign-in code ${code}`,
      mailText: `Your Harupum sign-in code: ${code}\n\nEnter it in the app within ${TTL_MINUTES} minutes. Do not share it with anyone.\nIf you did not ask for it, you can ignore this e-mail.`,
      smsText: `[Harupum] Sign-in code ${code}\nEnter it within ${TTL_MINUTES} minutes.`,
    },
  };
  return messages[language];
}
