/**
 * The simulation's model of what users did. It compares no timestamps: a version is superseded
 * only when a user, on a device that had it, edited or deleted that record.
 */
export function createWriteLog() {
  const writtenVersions = new Set();
  const supersededVersions = new Set();

  return {
    addWrites(recordsBefore, recordsAfter) {
      const versionsBefore = new Set(recordsBefore.map(serializeVersion));
      const versionsAfter = new Set(recordsAfter.map(serializeVersion));
      for (const version of versionsAfter) {
        if (!versionsBefore.has(version)) writtenVersions.add(version);
      }
      for (const version of versionsBefore) {
        if (!versionsAfter.has(version)) supersededVersions.add(version);
      }
    },

    /** Adds those of `records` that differ from a user's write only in `updatedAt` and `deviceId`. */
    addCopies(records) {
      const contents = [...writtenVersions].map((version) => serializeContent(JSON.parse(version)));
      for (const record of records) {
        if (contents.includes(serializeContent(record)))
          writtenVersions.add(serializeVersion(record));
      }
    },

    /** A record has several final versions only if devices edited it concurrently. */
    listFinalVersions() {
      return [...writtenVersions]
        .filter((version) => !supersededVersions.has(version))
        .map((version) => JSON.parse(version));
    },
  };
}

/** Validation reorders the keys of a pulled record. */
function serializeVersion(record) {
  return JSON.stringify(record, Object.keys(record).sort());
}

function serializeContent(record) {
  return serializeVersion({ ...record, updatedAt: null, deviceId: null });
}
