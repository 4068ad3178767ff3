import { readCsv } from '@test/operations/csvImport';

import { assignColumn } from './columnMapping';

it.each([
  ['Shift Date,Time In,Time Out,CC Tips,Cash', 'date,start,end,cardTips,cashTips'],
  ['Fecha,Hora de entrada,Hora salida,Propina,Ventas', 'date,start,end,tips,sales'],
  ["Jour,Heure d'arrivee,Départ,Pourboires en espèces,Remarques", 'date,start,end,cashTips,notes'],
  ['Data,Início,Saída,Gorjeta cartão,Observações', 'date,start,end,cardTips,notes'],
  ['work_date,TotalHours,Tips (USD),Tips (%),Tips/h', 'date,hours,tips,,'],
  ['Date (dd/mm/yyyy),Duration (min),Tips (cash)', 'date,minutes,cashTips'],
  ['Date,Day,Hourly,DailyTotal,Wage,Total', 'date,,,,,'],
  ['Date,AM hours,PM hours,Total hours', 'date,,,hours'],
  ['Date,Hours,Rate,Amount', 'date,hours,,'],
  ['Data,Horas,Valor', 'date,hours,'],
  ['Date,Amount,Cash tips', 'date,,cashTips'],
  ['Date,Cash,Cash tips', 'date,,cashTips'],
  ['Date,Time In,Lunch Out,Lunch In,Time Out', 'date,start,breakStart,breakEnd,end'],
  ['Data,Saída Almoço,Volta Almoço,Caixinha', 'date,breakStart,breakEnd,tips'],
  ['Date,Hours,Net hours,Tip out (3%)', 'date,,hours,tipOut'],
  ['Date,Début midi,Fin midi,Début soir,Fin soir', 'date,start,breakStart,breakEnd,end'],
  ['Clock in date,Clock in time,Clock out date,Clock out time', 'date,start,endDate,end'],
  ['Data,Horas,Horas pagas', 'date,,hours'],
  ['Date of shift,# of hours,Total paid hours', 'date,,hours'],
  ['Date,In,Out,In,Out', 'date,start,breakStart,breakEnd,end'],
  ['Date,Bar tip out,Tipout (busser),Tip out %', 'date,tipOut,tipOut,'],
  [
    'Date,Lunch hours,Lunch tips,Dinner hours,Dinner tips,Total tips',
    'date,hours,tips,hours,tips,',
  ],
  ['Date,Lunch in,Lunch out,Dinner in,Dinner out', 'date,start,breakStart,breakEnd,end'],
  ['Date,In,Out,Tips,In,Out,Tips', 'date,start,end,tips,start,end,tips'],
  ['Date,Duration (h),Duration (decimal)', 'date,hours,'],
  ['Date,Hours,Hours', 'date,hours,'],
  ['Date,Month,Year,Hours', 'date,,,hours'],
  ['Date,First name,Last name,Hours', 'date,worker,worker,hours'],
  ['Date,Bar tip out,Total tip out', 'date,,tipOut'],
])('maps %s to %s', async (headers, expectedFields) => {
  const { detectedMapping } = await readCsv(`${headers}\n2026-03-13,1`);

  expect(detectedMapping.join()).toBe(expectedFields);
});

it('moves the date to the column that the user picks', () => {
  expect(assignColumn(['date', undefined], 1, 'date')).toEqual([undefined, 'date']);
});

it('lets two columns be tip-outs', () => {
  expect(assignColumn(['tipOut', undefined], 1, 'tipOut')).toEqual(['tipOut', 'tipOut']);
});
