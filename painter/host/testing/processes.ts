import {execFileSync} from 'node:child_process';

function listProcesses() {
  const lines = execFileSync('ps', ['-A', '-ww', '-o', 'pid=,ppid=,state=,command='], {encoding: 'utf8', maxBuffer: Infinity}).trim().split('\n');
  return lines
    .map(line => line.trim().split(/\s+/))
    .filter(([, , state]) => !state.startsWith('Z'))
    .map(([id, parentId, , ...command]) => ({id: Number(id), parentId: Number(parentId), command: command.join(' ')}));
}

/** Lists the Chromium processes that descend from `rootId`, so that a test never signals a browser of another test. */
export function listChromiumProcesses(rootId = process.pid) {
  const processes = listProcesses();
  const listDescendants = id => processes.filter(({parentId}) => parentId === id).flatMap(child => [child, ...listDescendants(child.id)]);
  return listDescendants(rootId)
    .filter(({command}) => /--type=|--remote-debugging-pipe/.test(command))
    .map(({id, command}) => ({id, type: /--type=(\S+)/.exec(command)?.[1] ?? 'browser'}));
}

export function signalChromium(type: 'browser' | 'renderer' | 'gpu-process', signal: NodeJS.Signals) {
  const processes = listChromiumProcesses().filter(candidate => candidate.type === type);
  if (processes.length === 0) throw new Error(`This test has no Chromium process of type "${type}".`);
  for (const {id} of processes) process.kill(id, signal);
}

export function listRunningIds(processes: {id: number}[]) {
  const runningIds = new Set(listProcesses().map(({id}) => id));
  return processes.map(({id}) => id).filter(id => runningIds.has(id));
}
