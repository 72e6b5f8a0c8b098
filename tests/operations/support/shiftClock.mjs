// Preloaded into a server under test, so that its clock runs on from TEST_NOW whatever day it is.
const RealDate = Date;
const shift = RealDate.parse(process.env.TEST_NOW) - RealDate.now();
const now = () => RealDate.now() + shift;

globalThis.Date = new Proxy(RealDate, {
  construct: (target, args, subclass) =>
    Reflect.construct(target, args.length > 0 ? args : [now()], subclass),
  get: (target, key) => (key === 'now' ? now : Reflect.get(target, key)),
});
