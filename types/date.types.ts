// Dates and times are wall-clock values without a zone. They sort as strings.

/** `YYYY-MM-DD` */
export type LocalDate = string;
/** `HH:mm` */
export type LocalTime = string;
/** `YYYY-MM-DDTHH:mm` */
export type LocalDateTime = string;
/** `YYYY-MM` */
export type LocalMonth = string;

/** The ISO weekday on which a week starts: Monday or Sunday. */
export type WeekStart = 1 | 7;
export type ClockFormat = '12' | '24';

/** Both ends are inclusive. */
export interface DateRange {
  fromDate: LocalDate;
  toDate: LocalDate;
}
