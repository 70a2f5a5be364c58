/** Epoch milliseconds. Firestore stores it as a Timestamp. */
export type Instant = number;

/** `YYYY-MM-DD` in the restaurant's time zone. */
export type LocalDate = string;

/** `HH:mm` in the restaurant's time zone. */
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
