/** The context of an operation that runs without a store. `changes` collects what it records. */
export function createOperationContext(fileSystem) {
  const changes = [];
  const recordChange = (change) => changes.push(change);
  return { fileSystem, volumes: [fileSystem.internalVolume], recordChange, changes };
}
