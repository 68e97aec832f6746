export const name = '001-create-outbox';

export const up = ({ context: db }) => db.createCollection('outbox');
