/** The landlord's fields that turn each reminder on. */
export const REMINDER_FIELDS = ['remindDayBefore', 'remindOnDueDate', 'remindWhenLate'];
