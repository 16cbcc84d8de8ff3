import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const DEV_SERVER_PATH = path.resolve(
  process.env.CARGO_TARGET_DIR ?? 'server/target',
  'debug/shopbell-dev',
);

/** Builds `shopbell` and `shopbell-dev`, and exits this process when the build fails. */
export function buildServerBinaries() {
  const { error, status } = spawnSync('cargo', ['build', '--manifest-path', 'server/Cargo.toml'], {
    stdio: 'inherit',
  });
  if (error) {
    console.error(`Cannot run cargo (${error.code}). Install Rust from https://rustup.rs.`);
  }
  if (status !== 0) {
    process.exit(1);
  }
}
