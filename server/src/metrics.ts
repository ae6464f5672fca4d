import { Gauge, Histogram, Registry } from 'prom-client';

export type Metrics = ReturnType<typeof createMetrics>;

export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'http_request_duration_seconds',
      help: 'Duration of HTTP requests',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    socketEventDuration: new Histogram({
      name: 'socket_event_duration_seconds',
      help: 'Duration of the socket events that clients send',
      labelNames: ['event', 'status'],
      registers,
    }),
    jobDuration: new Histogram({
      name: 'job_duration_seconds',
      help: 'Duration of background jobs',
      labelNames: ['name', 'outcome'],
      registers,
    }),
    socketCount: new Gauge({ name: 'socket_connections', help: 'Connected sockets', registers }),
  };
}
