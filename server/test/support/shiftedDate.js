// Preloaded with `node --import`: gives the process a Date that its parent moves over IPC.
const RealDate = Date;
let shift = JSON.parse(process.env.SHIFTED_CLOCK);
const now = () => shift.frozenAt ?? RealDate.now() + shift.offset;

function ShiftedDate(...args) {
  if (!new.target) return new RealDate(now()).toString();
  const target = new.target === ShiftedDate ? RealDate : new.target;
  return Reflect.construct(RealDate, args.length ? args : [now()], target);
}

// Mongoose recognises the Date type by its name and by its instances' constructor.
Object.defineProperty(ShiftedDate, 'name', { value: 'Date' });
Object.assign(ShiftedDate, { now, parse: RealDate.parse, UTC: RealDate.UTC });
ShiftedDate.prototype = RealDate.prototype;
RealDate.prototype.constructor = ShiftedDate;
globalThis.Date = ShiftedDate;

if (process.send) {
  process.on('message', (next) => {
    shift = next;
    process.send('shifted');
  });
  // A parent that crashes leaves no server behind.
  process.once('disconnect', () => process.kill(process.pid, 'SIGTERM'));
  process.channel.unref();
}
