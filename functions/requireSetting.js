export function requireSetting(environment, name) {
  if (!environment[name]) {
    throw new Error(`Environment variable ${name} is not set`);
  }
  return environment[name];
}
