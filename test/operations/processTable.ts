import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

export async function listProcesses() {
  const {stdout} = await promisify(execFile)('ps', ['-A', '-ww', '-o', 'pid=,ppid=,rss=,args='], {maxBuffer: Infinity});
  return stdout
    .trim()
    .split('\n')
    .map(line => {
      const [id, parentId, residentKilobytes, ...commandWords] = line.trim().split(/\s+/);
      return {id: Number(id), parentId: Number(parentId), residentKilobytes: Number(residentKilobytes), command: commandWords.join(' ')};
    });
}

/** Lists the process `rootId` first, and then all of its descendants. */
export async function listProcessTree(rootId: number) {
  const processes = await listProcesses();
  const tree = processes.filter(entry => entry.id === rootId);
  for (const parent of tree) {
    tree.push(...processes.filter(entry => entry.parentId === parent.id));
  }
  return tree;
}
