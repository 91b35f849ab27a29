import type { Mail } from '../../common/mailer.js';
import type { CodeRequest } from './auth-schemas.js';

export function buildSignInMail(request: CodeRequest, code: string, lifetimeMin: number): Mail {
  if (request.language === 'en') {
    return {
      to: request.email,
      subject: `${code} is your Pépin code`,
      text:
        `Your Pépin sign-in code is ${code}. It is valid for ${lifetimeMin} minutes.\n\n` +
        'If you did not ask for it, you can ignore this message.',
    };
  }
  return {
    to: request.email,
    subject: `${code} est votre code Pépin`,
    text:
      `Votre code de connexion à Pépin est ${code}. Il est valable ${lifetimeMin} minutes.\n\n` +
      'Si vous ne l’avez pas demandé, ignorez simplement ce message.',
  };
}
