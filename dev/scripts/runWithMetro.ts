import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

/** Runs commands beside Metro. Ctrl-C, or the exit of any one process, stops all of them. */
export async function runWithMetro(commands: ConcurrentlyCommandInput[]): Promise<void> {
  // raw gives Metro the terminal, which it needs for its QR code and key commands.
  const metro = { name: 'app', command: 'npm run --silent dev:app', raw: true };
  const { result } = concurrently([...commands, metro], {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
  });
  await result.catch(() => {
    process.exitCode = 1;
  });
}
