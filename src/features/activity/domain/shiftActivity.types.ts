export type ShiftActivity = object;
