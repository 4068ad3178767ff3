import type { ImportField } from './importFields';

/**
 * Comma-separated headers that other apps and spreadsheets use, one string for each language. When
 * a file has two headers of one field, the earlier one here is imported. A field's own label goes
 * first, unless it is listed.
 */
export const HEADER_ALIASES: Partial<Record<ImportField, readonly string[]>> = {
  date: [
    'shift date, date of shift, work date, date worked, business date, start date, clock in date, dates',
    'fecha del turno, fecha de inicio, fecha de entrada',
    'date du quart, date de début',
    'data do turno, data de início, data de entrada',
  ],
  start: [
    'start time, time start, clocked in, clock in, clock in time, time in, in time, in date, shift start, punch in, started, in, from',
    'hora de entrada, inicio, hora de inicio, desde',
    'heure de début, arrivée, heure d’arrivée, entrée',
    'horário de entrada, horário de início',
  ],
  end: [
    'end time, time end, clocked out, clock out, clock out time, time out, out time, out date, shift end, punch out, ended, finish, finish time, stop time, stop, out, to',
    'hora de salida, hora de fin, final, hasta',
    'heure de fin, départ, heure de départ, sortie',
    'hora de saída, horário de saída, fim, término, hora de término',
  ],
  endDate: ['clock out date, stop date'],
  // Paid hours go first, because they leave out unpaid breaks.
  hours: [
    'paid hours, total paid hours, net hours, payable hours, total hours excluding unpaid breaks, hours, total hours, hours worked, worked hours, total hours worked, work hours, shift hours, hrs, total hrs, hrs worked, duration, time worked, total time, shift length, number of hours, hour',
    'horas pagadas, horas pagas, horas, horas trabajadas, total de horas, horas totales, duración',
    'heures payées, heures, heures travaillées, total des heures, nombre d’heures, nb d’heures, durée',
    'horas trabalhadas, duração',
  ],
  regularHours: [
    'regular hrs, reg hours, reg hrs',
    'horas regulares, horas ordinarias',
    'heures régulières',
  ],
  overtimeHours: [
    'overtime hrs, ot hours, ot hrs, overtime, ot',
    'horas extraordinarias',
    'heures sup, heures supp',
    'hora extra',
  ],
  doubleTimeHours: ['double time, double overtime hours, dt hours'],
  minutes: [
    'minutes, total minutes, duration min, duration minutes',
    'minutos, duración min',
    'durée min',
    'duração min',
  ],
  unpaidBreaks: [
    'unpaid break, unpaid break time, unpaid breaks hours, breaks, break, break time, break length, break duration, meal break, lunch break',
    'descanso, descansos, pausa',
    'pause, pauses, pause repas',
    'intervalo, intervalos',
  ],
  breakMinutes: [
    'break min, break mins, breaks min, unpaid break min, unpaid break minutes, lunch min, lunch mins, lunch minutes',
    'descanso min, pausa min',
    'pause min',
    'intervalo min',
  ],
  breakStart: [
    'break start time, lunch start, meal start, lunch out, meal out, break out',
    'salida a comer, inicio de comida',
    'début du repas',
    'saída almoço, saída para almoço, início do almoço',
  ],
  breakEnd: [
    'break end time, lunch end, meal end, lunch in, meal in, break in',
    'regreso de comer, fin de comida',
    'fin du repas',
    'volta do almoço, retorno do almoço, fim do almoço',
  ],
  breakName: ['break name'],
  tips: [
    'tips total, tip total, gross tips, tips, tip, tip amount, tips earned, tips made, tronc',
    'propinas totales, propinas, propina, bote',
    'pourboires totaux, pourboires reçus, pourboires, pourboire',
    'gorjetas, gorjeta, caixinha',
  ],
  cashTips: [
    'cash tip, tips cash, tips in cash, declared cash tips, cash tips declared, cash',
    'propina en efectivo, efectivo',
    'pourboires en espèces, pourboires en argent, pourboires cash, comptant, espèces',
    'gorjeta em dinheiro, dinheiro',
  ],
  cardTips: [
    'card tip, tips card, credit tips, credit tip, tips credit, credit card tips, cc tips, charge tips, charged tips, non-cash tips, transaction tips, card, credit, credit card, cc',
    'propina con tarjeta, tarjeta',
    'pourboire par carte, pourboires cb, carte, cb',
    'gorjeta no cartão, cartão',
  ],
  tipOut: [
    'total tip-out, tip-out total, tip-outs, tips out, tipped out, tip-out amount, tips paid out',
    'reparto de propinas',
    'pourboires reversés, pourboires remis',
    'repasse de gorjetas',
  ],
  tipIn: ['tips in, tipped in, tip-ins, tip-out received'],
  gratuity: ['auto gratuity, auto grat'],
  deliveries: ['number of deliveries, total deliveries'],
  netTips: ['tips net, take-home tips, tips after tip-out, walked with'],
  sales: [
    'total sales, sales total, net sales, net sale, gross sales',
    'total de ventas, ventas totales, venta',
    'total des ventes, ventes totales, chiffre d’affaires',
    'total de vendas, venda',
  ],
  notes: [
    'note, comment, comments, memo, description',
    'nota, comentario, comentarios, observaciones, descripción',
    'commentaire, commentaires, remarque, remarques',
    'observação, obs, descrição',
  ],
  section: ['station', 'zona', 'secteur', 'seção, setor'],
  job: [
    'job name, employer, workplace',
    'empleo, empleador',
    'employeur, travail',
    'emprego, empregador',
  ],
  worker: [
    'employee name, team member, team member name, crew member, member, associate, staff, staff name, staff member, worker, worker name, server name, user, user name, full name, name',
    'nombre del empleado, empleada, trabajador, trabajadora, nombre completo, nombre',
    'nom de l’employé, salarié, salariée, collaborateur, nom complet, nom',
    'nome do funcionário, funcionária, colaborador, colaboradora, nome completo, nome',
  ],
  role: ['position, job title', 'rol', 'fonction', 'cargo'],
  miles: ['mileage, total mileage, miles driven'],
  kilometers: ['km, kms'],
};
