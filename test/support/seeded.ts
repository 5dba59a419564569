/** Options for fast-check: quick and repeatable, unless `FUZZ_RUNS` or `FUZZ_SEED` says otherwise. */
export const seeded = (numRuns) => ({
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? numRuns),
});
