import { createFileName } from './fileName';

describe('createFileName', () => {
  it.each([
    ['Café São João', 'Log-Cafe-Sao-Joao-2027-03.pdf'],
    ['Joe’s Bar & Grill', 'Log-Joes-Bar-Grill-2027-03.pdf'],
    ['../../photos/0', 'Log-photos-0-2027-03.pdf'],
    ['寿司', 'Log-2027-03.pdf'],
    ['x'.repeat(300), `Log-${'x'.repeat(40)}-2027-03.pdf`],
  ])('names a file for the job %#', (jobName, expected) => {
    expect(createFileName(['Log', jobName, '2027-03'], 'pdf')).toBe(expected);
  });
});
