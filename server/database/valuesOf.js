/** One field of each row that matches. `distinct` fails in a transaction once the rows are sharded. */
export const valuesOf = ({ collection }, field, filter, session) =>
  collection
    .find(filter, { projection: { [field]: 1 }, session })
    .map((row) => row[field])
    .toArray();
