export function exitOnErrors(errors: readonly string[]): void {
  if (errors.length === 0) return;
  console.error(["Content check failed:", ...errors].join("\n  "));
  process.exit(1);
}
