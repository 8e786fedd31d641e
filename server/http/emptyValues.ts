import type {Api} from '@veduta/server/http/api';

function omitFields(fields: unknown, emptyValue: '' | null): unknown {
  if (typeof fields !== 'object' || fields === null || Array.isArray(fields)) {
    return fields;
  }
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== emptyValue));
}

/** Treats an empty body, an empty query parameter and a null field of the body as absent, since that is how many HTTP clients send "none". */
export function ignoreEmptyValues(api: Api): void {
  api.addHook('onRequest', ({headers}, _reply, done) => {
    if (!headers['transfer-encoding'] && Number(headers['content-length'] ?? 0) === 0) {
      delete headers['content-type'];
    }
    done();
  });
  api.addHook('preValidation', (request, _reply, done) => {
    request.query = omitFields(request.query, '');
    request.body = omitFields(request.body, null);
    done();
  });
}
