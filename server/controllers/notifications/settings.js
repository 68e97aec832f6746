import { alertSettingsOf } from '#rules/alerts';
import { HOUR } from '#rules/durations';
import { canDeliverTo } from '../../gateways/index.js';
import { Account } from '../../models/Account.js';
import { Provider } from '../../models/Provider.js';
import { found } from '../../utils/Refusal.js';
import { changeProvider } from '../profile/profile.js';
import { asProvider, readProvider } from '../support/transactions.js';
import { queueText } from '../texts/queueText.js';
import { notify } from './notify.js';

// Each text costs the operator money.
const BETWEEN_TEST_TEXTS = HOUR;

/** Where a text would go, or null if this server has no gateway for it. */
async function textAddressOf({ id }) {
  const { target } = found(await Account.findById(id, 'target').lean());
  return canDeliverTo(target) ? target : null;
}

export const readAlertSettings = async (actor) => ({
  ...alertSettingsOf(await readProvider(actor.id, { alerts: 1 })),
  fallbackTo: await textAddressOf(actor),
});

export async function changeAlertSettings(actor, input) {
  const fallbackTo = await textAddressOf(actor);
  return asProvider(actor, (unit, provider) => {
    const before = alertSettingsOf(provider);
    const alerts = { ...before, ...input, kinds: { ...before.kinds, ...input.kinds } };
    changeProvider(unit, provider, { alerts });
    return { ...alerts, fallbackTo };
  });
}

/** Sends a real notification down the real path, and a text if the fallback is on. */
export async function sendTestNotification(actor) {
  const address = await textAddressOf(actor);
  return asProvider(actor, async (unit, provider) => {
    const notice = { kind: 'verification', refId: actor.id, textKey: 'test' };
    await notify(unit, actor, notice, { insist: true });

    const rested = unit.now - (provider.testTextAt ?? 0) >= BETWEEN_TEST_TEXTS;
    if (!address || !rested || !alertSettingsOf(provider).fallback) return { textedTo: null };
    queueText(unit, actor.id, { textKey: 'test' });
    unit.update(Provider, { _id: actor.id }, { $set: { testTextAt: unit.now } });
    return { textedTo: address };
  });
}

/** Texts go out in the language that the app last connected in. */
export const rememberLanguage = ({ id, language }) =>
  Account.collection.updateOne({ _id: id, language: { $ne: language } }, { $set: { language } });
