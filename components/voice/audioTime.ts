/** Returns, for example, "0:42" or "5:00". */
export function formatAudioTime(totalSec: number): string {
  const seconds = `${Math.floor(totalSec % 60)}`.padStart(2, '0');
  return `${Math.floor(totalSec / 60)}:${seconds}`;
}
