import { PLATFORMS } from '@test/asyncStorage.fake';
import { createFaultyPhone } from '@test/faultyPhone';
import { COMMANDS, restartAndVerify } from '@test/model/commands';
import fc from 'fast-check';

const SEED = 1;
const RUN_COUNT = 100;

it.each(PLATFORMS)('loses and doubles nothing that was confirmed, on %s', async (platform) => {
  const commandsArbitrary = fc.commands(COMMANDS, { maxCommands: 60, size: 'max' });
  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    const phone = await createFaultyPhone(platform);
    const model = { data: { tipsByDate: {}, rateCents: 2000 }, unconfirmed: [] };
    const system = { phone, services: await phone.startProcess() };

    await fc.asyncModelRun(() => ({ model, real: system }), commands);

    await restartAndVerify(model, system);
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
