import { buildJob } from '@test/builders/jobs';
import { listImportedValues, previewCsv } from '@test/operations/csvImport';

async function listWorkedMinutes(text, options) {
  const { plan } = await previewCsv(text, options);
  return plan.newRows.map(({ workedMinutes }) => workedMinutes);
}

describe('workerName', () => {
  const TEXT =
    'Name,Date,Hours\nSam,2026-03-13,4\n,2026-03-14,5\nAlex,2026-03-13,6\nSAM,2026-03-15,7';

  it('offers each person once', async () => {
    expect(await previewCsv(TEXT)).toMatchObject({
      question: 'workerName',
      workerNames: ['Alex', 'Sam'],
    });
  });

  it.each(['Member', 'Mesera', 'Serveuse', 'Funcionária'])(
    'asks about a %s column',
    async (header) => {
      expect((await previewCsv(TEXT.replace('Name', header))).question).toBe('workerName');
    },
  );

  it('gives a name on a line of its own to the rows below it', async () => {
    const text = 'Name,Date,Hours\nSam,,\n,2026-03-13,4\n,2026-03-14,5\nAlex,,\n,2026-03-13,6';

    expect(await listWorkedMinutes(text, { workerName: 'Sam' })).toEqual([240, 300]);
  });

  it.each([
    ['Sam', [240, 300, 420]],
    ['Alex', [360]],
    [null, [240, 300, 360, 420]],
  ])('follows the answer %s to the minutes %j', async (workerName, expected) => {
    expect(await listWorkedMinutes(TEXT, { workerName })).toEqual(expected);
  });
});

describe('timeColumn', () => {
  const TEXT = 'Date,Worked,Tips\n2026-03-13,6.5,80';

  it.each([TEXT, 'Date,Arrived,Left,Tips\n2026-03-13,5 PM,11 PM,80'])(
    'asks about the unrecognized columns of %j',
    async (text) => {
      expect((await previewCsv(text)).question).toBe('timeColumn');
    },
  );

  it('imports a shift of unknown length once the user says that there are no hours', async () => {
    expect(await listImportedValues(TEXT, { hasNoHours: true })).toMatchObject([
      { time: { kind: 'unknown' } },
    ]);
  });

  it('does not ask about a column of temperatures', async () => {
    expect((await previewCsv('Date,Temp,Tips\n2026-03-13,61,80')).question).toBeUndefined();
  });
});

describe('durationUnit', () => {
  it('asks when most days of an Hours column pass 24', async () => {
    const { question } = await previewCsv('Date,Hours\n2026-03-13,330\n2026-03-14,360');

    expect(question).toBe('durationUnit');
  });

  it('reports one mistyped cell of an Hours column without asking', async () => {
    const { plan } = await previewCsv('Date,Hours\n2026-03-13,65\n2026-03-14,6');

    expect(plan.unreadableRows).toMatchObject([{ lineNumber: 2, reason: 'invalidHours' }]);
  });
});

describe('clockFormat', () => {
  const buildCsv = (times) => `Date,In,Out\n2026-03-10,10:00,14:30\n2026-03-13,${times}`;

  it.each(['11:00,3:00', '11:00,03:00', '4:00,11:00', '5,11 PM', '4:00,23:00'])(
    'asks about %s beside a 24-hour time',
    async (times) => {
      expect((await previewCsv(buildCsv(times))).question).toBe('clockFormat');
    },
  );

  it.each(['17:00,1:00', '8:00,12:00', '04:00,11:00'])('reads %s without asking', async (times) => {
    expect((await previewCsv(buildCsv(times))).question).toBeUndefined();
  });

  it.each([
    ['12Hour', [270, 240]],
    ['24Hour', [270, 960]],
  ])('follows the answer %s to the minutes %j', async (clockFormat, expected) => {
    expect(await listWorkedMinutes(buildCsv('11:00,3:00'), { clockFormat })).toEqual(expected);
  });
});

describe('unknownRoles', () => {
  const jobs = [
    buildJob({ rates: ['Server', 'Barback'].map((role) => ({ role, baseRateCents: 1000 })) }),
  ];
  const TEXT = 'Date,Position,Hours\n2026-03-13,BB,6';

  it('matches "Bar back" to Barback', async () => {
    const values = await listImportedValues(TEXT.replace('BB', 'Bar back'), { jobs });

    expect(values).toMatchObject([{ roleId: 'name:Barback' }]);
  });

  it("reads the roles in a time clock's Job column", async () => {
    const text = 'Date,Job,Hours\n2026-03-13,Server,6\n2026-03-14,Barback,6';

    expect(await listImportedValues(text, { jobs })).toMatchObject([
      { roleId: 'name:Server' },
      { roleId: 'name:Barback' },
    ]);
  });

  it('asks about a name that matches no role', async () => {
    expect((await previewCsv(TEXT, { jobs })).question).toBe('unknownRoles');
  });

  it('follows the answer', async () => {
    const roleIds = new Map([['job-1/bb', 'name:Barback']]);

    expect(await listImportedValues(TEXT, { jobs, roleIds })).toMatchObject([
      { roleId: 'name:Barback' },
    ]);
  });
});
