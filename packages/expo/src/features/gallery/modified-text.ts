const DAY_MS = 24 * 60 * 60 * 1000;

const midnightOf = (date: Date): number => new Date(date).setHours(0, 0, 0, 0);

/** "Today, 14:05", "Yesterday, 09:30", then the date, in the device's own way of writing them. */
export function modifiedText(modifiedAt: string, today = new Date()): string {
  const date = new Date(modifiedAt);
  const day = ['Today', 'Yesterday'][Math.round((midnightOf(today) - midnightOf(date)) / DAY_MS)];
  return day
    ? `${day}, ${date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })}`
    : date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year: 'numeric' });
}
