import { RESOURCE_NAMES, type ResourceName } from '@dosseh/domain';
import { IdMap } from './idMap';

/** Values by resource and id. A lookup builds no string, which matters on a path that every record takes. */
export class RecordKeyMap<Value> {
  private readonly mapsByResource = new Map<ResourceName, IdMap<Value>>();

  getValue(resource: ResourceName, id: string): Value | undefined {
    return this.mapsByResource.get(resource)?.get(id);
  }

  setValue(resource: ResourceName, id: string, value: Value): void {
    const valuesById = this.mapsByResource.get(resource) ?? new IdMap<Value>();
    valuesById.replaceValue(id, value);
    this.mapsByResource.set(resource, valuesById);
  }

  deleteValue(resource: ResourceName, id: string): void {
    this.mapsByResource.get(resource)?.replaceValue(id, undefined);
  }

  /** A resource's values come after those of every resource that it points at. */
  listValues(): Value[] {
    return RESOURCE_NAMES.flatMap((resource) => this.mapsByResource.get(resource)?.listValues() ?? []);
  }
}
