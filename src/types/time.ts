/** An instant is in epoch milliseconds, and Firestore stores it as a Timestamp. */
export type Instant = number;

/** This is a `YYYY-MM-DD` date in the restaurant's time zone. */
export type LocalDate = string;

/** This is an `HH:mm` time in the restaurant's time zone. */
export type LocalTime = string;

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

export interface InstantRange {
  startsAt: Instant;
  endsAt: Instant;
}

export interface LocalRange {
  start: LocalDateTime;
  end: LocalDateTime;
}

/** A window whose `endTime` is before its `startTime` ends on the day after its weekday. */
export interface WeeklySchedule {
  /** 0 is Sunday. */
  weekdays: number[];
  startTime: LocalTime;
  endTime: LocalTime;
}

/** This half-open range counts wall-clock minutes from the midnight that starts a date. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}
