import { askMember } from '../server/test/support/replicaSet.js';
import { eventually } from '../server/test/support/index.js';

const succeeded = (database, old) =>
  eventually(
    async () => {
      const others = database.members.filter((member) => member !== old);
      const states = await Promise.all(others.map((member) => askMember(member, { hello: 1 })));
      return states.some((state) => state.isWritablePrimary);
    },
    { timeout: 90_000, interval: 200 },
  );

/** Each strikes under traffic, and resolves once what it broke is running again. */
export const FAULTS = {
  async 'server killed'({ servers, dice }) {
    const server = dice.pick(servers);
    await server.kill('SIGKILL');
    await eventually(() => server.restart().then(() => true), { timeout: 90_000 });
  },

  async 'primary killed'({ database }) {
    const primary = await database.primary();
    await primary.kill();
    await succeeded(database, primary);
    await primary.start();
  },

  // It wakes up believing that it still leads, with writes that the others never saw.
  async 'primary frozen'({ database }) {
    const primary = await database.primary();
    primary.freeze();
    await succeeded(database, primary).finally(primary.thaw);
  },

  async 'primary stepped down'({ database }) {
    const command = { replSetStepDown: 5, secondaryCatchUpPeriodSecs: 4 };
    // It is refused while no secondary has caught up.
    await eventually(async () => askMember(await database.primary(), command), { timeout: 90_000 });
  },

  'sockets dropped'({ listeners }) {
    listeners.forEach((listener) => listener.drop());
  },
};
