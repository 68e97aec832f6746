import { identify } from '../controllers/auth/signIns.js';
import { LANGUAGES, translatorFor } from '../i18n/index.js';
import { Refusal } from '../utils/Refusal.js';

/** Starts `req.actor`, which is all that a controller knows of its caller. */
export function greetCaller(req, res, next) {
  const language = req.acceptsLanguages(LANGUAGES) || 'en';
  req.actor = { language, t: translatorFor(language), riders: [] };
  res.setHeader('X-Server-Time', Date.now());
  res.setHeader('Cache-Control', 'no-store');
  next();
}

export const admitRoles = (roles) => (req, res, next) => {
  const token = /^Bearer (.+)$/i.exec(req.headers.authorization ?? '')?.[1];
  Object.assign(req.actor, identify(token));
  if (!roles.includes(req.actor.role)) throw new Refusal(403, 'forbidden');
  next();
};
