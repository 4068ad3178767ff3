import { createFileName } from './fileName';

describe('createFileName', () => {
  it.each([
    ['Café São João', 'Log-Cafe-Sao-Joao-2027-03.pdf'],
    ['Joe’s Bar & Grill', 'Log-Joes-Bar-Grill-2027-03.pdf'],
    ['../../photos/0', 'Log-photos-0-2027-03.pdf'],
    ['寿司', 'Log-2027-03.pdf'],
  ])('gives the job %s the file name %s', (jobName, expected) => {
    expect(createFileName(['Log', jobName, '2027-03'], 'pdf')).toBe(expected);
  });

  it('keeps 40 characters of a long job name', () => {
    expect(createFileName(['Log', 'x'.repeat(300)], 'pdf')).toBe(`Log-${'x'.repeat(40)}.pdf`);
  });
});
