import { createApp } from './app.ts';
import { ConfigError, loadConfig } from './config.ts';
import { migrateDatabase } from './database/database.ts';
import { createDependencies } from './dependencies.ts';
import { createLogger } from './logger.ts';
import { startServer, waitForTermination } from './server.ts';

const logger = createLogger('info');

try {
  const config = loadConfig(process.env);
  logger.level = config.LOG_LEVEL;
  await migrateDatabase(config.DATABASE_URL);

  const dependencies = createDependencies(config, logger);
  const server = await startServer(createApp(dependencies), dependencies, { host: config.HOST, port: config.PORT });
  const termination = waitForTermination();
  const stores = Object.keys(dependencies.receiptVerifiers);
  logger.info({ port: server.port, stores, model: config.AI_MODEL ?? null }, 'Server started');

  await termination;
  await server.stop();
  logger.info('Server stopped');
} catch (error) {
  // Start-up handles no user data, so the message is safe to log.
  logger.fatal(error instanceof ConfigError ? {} : { error }, (error as Error).message);
  process.exitCode = 1;
}
