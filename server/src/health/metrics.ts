import express, { type RequestHandler } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { MaintenanceJob } from '../maintenance/jobRunner';

/** Prometheus metrics. No label holds an id or a caller's text. */
export class Metrics {
  private readonly registry = new Registry();

  private readonly requestSeconds = new Histogram({
    name: 'dosseh_request_duration_seconds',
    help: 'Time from the start of a request to the end of its response',
    labelNames: ['method', 'route', 'status'],
    registers: [this.registry],
  });

  private readonly jobSuccessTime = new Gauge({
    name: 'dosseh_job_last_success_timestamp_seconds',
    help: 'When a maintenance job last ended without an error',
    labelNames: ['name'],
    registers: [this.registry],
  });

  readonly measureRequest: RequestHandler = ({ method }, response, next) => {
    const stopTimer = this.requestSeconds.startTimer();
    response.once('finish', () =>
      stopTimer({ method, route: String(response.locals.routePath ?? ''), status: response.statusCode }),
    );
    next();
  };

  measureJob({ name, run }: MaintenanceJob): MaintenanceJob {
    return {
      name,
      run: async (context, signal) => {
        await run(context, signal);
        this.jobSuccessTime.setToCurrentTime({ name });
      },
    };
  }

  /** Returns an app that serves GET /metrics without authentication, for a private address. */
  createApp(countSockets: () => number): express.Express {
    collectDefaultMetrics({ register: this.registry });
    const socketCount = new Gauge({
      name: 'dosseh_connected_sockets',
      help: 'Devices connected to this instance for live updates',
      registers: [this.registry],
    });
    return express().get('/metrics', async (_request, response) => {
      socketCount.set(countSockets());
      response.type(this.registry.contentType).send(await this.registry.metrics());
    });
  }
}
