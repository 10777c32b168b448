// Runs the server's tests on PostgreSQL. Arguments go to Vitest.
import { providePostgres } from './support/postgres';
import { binOf, main, runNode } from './support/run';

main(async () => {
  const postgres = await providePostgres({ durable: false });
  try {
    const projects = ['--project', 'server', '--project', 'system'];
    await runNode([binOf('vitest'), 'run', ...projects, ...process.argv.slice(2)], {
      env: { ...process.env, TEST_DATABASE_URL: postgres.url },
    });
  } finally {
    await postgres.stop();
  }
});
