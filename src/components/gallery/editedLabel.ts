import dayjs from 'dayjs';

export function editedLabel(time: string): string {
  const edited = dayjs(time);
  const today = dayjs();
  if (edited.year() !== today.year()) return edited.format('D MMM YYYY');
  return edited.format(edited.isSame(today, 'day') ? '[Today] HH:mm' : 'D MMM');
}
