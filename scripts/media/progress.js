const BAR_WIDTH = 30;
const LOG_STEP_COUNT = 10;

/** Draws a progress bar on a terminal, and prints a line for each tenth elsewhere. */
export function printProgress({ completedCount, totalCount }) {
  const text = `Media files: ${completedCount}/${totalCount}`;
  if (process.stdout.isTTY) {
    const bar = '█'.repeat((completedCount / totalCount) * BAR_WIDTH).padEnd(BAR_WIDTH, '░');
    process.stdout.write(`\r${bar} ${text}${completedCount === totalCount ? '\n' : ''}`);
  } else if (completedCount % Math.ceil(totalCount / LOG_STEP_COUNT) === 0) {
    console.log(text);
  }
}

export function formatPackSummary({ files, totalBytes }) {
  return `${files.length} media files, ${(totalBytes / 1e6).toFixed(1)} MB`;
}
