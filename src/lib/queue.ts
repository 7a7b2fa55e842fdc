type Queue = (job: () => Promise<void>) => Promise<void>;

/** Runs each job once the one before it has ended, well or not. */
export function createQueue(): Queue {
  let lastJob = Promise.resolve();
  return (job) => (lastJob = lastJob.then(job, job));
}
