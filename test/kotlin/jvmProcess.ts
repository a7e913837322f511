import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

let jvmProcess;
let responseLines;
let pendingExit;

/** Runs Bridge.kt. The listener service keeps its files in `dataDirectory`. */
export function startJvm(dataDirectory) {
  const classpath = process.env.BRIDGE_CLASSPATH;
  if (!classpath) {
    throw new Error('BRIDGE_CLASSPATH is not set; run these tests with `npm run test:kotlin`');
  }
  jvmProcess = spawn(
    'java',
    ['-classpath', classpath, 'com.sparebyte.core.BridgeKt', dataDirectory],
    {
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  responseLines = createInterface({ input: jvmProcess.stdout })[Symbol.asyncIterator]();
  pendingExit = once(jvmProcess, 'exit');
}

/** Ends the process without notice, as Android does. */
export async function killJvm() {
  jvmProcess.kill('SIGKILL');
  await pendingExit;
}

/** Rejects with the `code` of an `IOException`, as `runIo` does. Responses arrive in call order. */
export async function callKotlin(functionName, ...functionArguments) {
  jvmProcess.stdin.write(`${JSON.stringify({ functionName, arguments: functionArguments })}\n`);
  const { done, value: line } = await responseLines.next();
  if (done) {
    throw new Error(`The JVM exited during ${functionName}`);
  }
  const { value = null, errorCode } = JSON.parse(line);
  if (errorCode) {
    throw Object.assign(new Error(`${functionName} failed with ${errorCode}`), { code: errorCode });
  }
  return value;
}

/** Returns a native module whose functions run in the JVM, except those that a test assigns to it. */
export function createJvmModule() {
  return new Proxy(
    {},
    { get: (assignedFunctions, name) => assignedFunctions[name] ?? callKotlin.bind(null, name) },
  );
}
