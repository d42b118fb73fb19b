const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB', 'PB'];

export type Formatters = ReturnType<typeof createFormatters>;

function createFormatters(language: string) {
  const numberFormat = new Intl.NumberFormat(language, {
    maximumFractionDigits: 1,
  });
  const dateFormat = new Intl.DateTimeFormat(language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  const timeFormat = new Intl.DateTimeFormat(language, {
    hour: 'numeric',
    minute: '2-digit',
  });

  return {
    formatNumber: (value: number) => numberFormat.format(value),
    formatDate: (timestamp: number) => dateFormat.format(timestamp),
    formatDateTime: (timestamp: number) =>
      `${dateFormat.format(timestamp)}, ${timeFormat.format(timestamp)}`,
    formatBytes(byteCount: number): string {
      const unitIndex = Math.min(
        Math.floor(Math.log2(Math.max(byteCount, 1)) / 10),
        BYTE_UNITS.length - 1,
      );
      return `${numberFormat.format(byteCount / 1024 ** unitIndex)} ${BYTE_UNITS[unitIndex]}`;
    },
  };
}

// Constructing an Intl formatter is too slow on Hermes to repeat for every list row.
const formattersByLanguage = new Map<string, Formatters>();

export function getFormatters(language: string): Formatters {
  const formatters =
    formattersByLanguage.get(language) ?? createFormatters(language);
  formattersByLanguage.set(language, formatters);
  return formatters;
}
