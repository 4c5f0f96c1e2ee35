/** Hours of the day, in the device's time zone. */
export const BILL_REMINDER_HOUR = 9;
export const RECAP_HOUR = 20;
