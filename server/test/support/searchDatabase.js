/** The names of the collections whose stored bytes contain any of these texts or buffers. */
export async function collectionsHolding(server, needles) {
  const holding = [];
  for (const collection of await server.db.collections()) {
    const documents = await collection.find({}, { raw: true }).toArray();
    const bytes = Buffer.concat(documents);
    if (needles.some((needle) => bytes.includes(needle))) holding.push(collection.collectionName);
  }
  return holding.sort();
}
