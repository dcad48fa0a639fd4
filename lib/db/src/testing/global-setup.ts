import type { TestProject } from 'vitest/node';
import { startPostgres } from './cluster';

export default async function setup(project: TestProject) {
  const cluster = await startPostgres();
  project.config.env = { ...project.config.env, TEST_DATABASE_URL: cluster.url };
  return cluster.remove;
}
