import { DirectoryText } from '@portal/contract';
import { z } from 'zod';
import type { Respell } from '../readers-script';

type Respeller = (value: unknown, respell: Respell) => unknown;

function ofObject(schema: z.ZodObject): Respeller | null {
  const fields = Object.entries(schema.shape).flatMap(([name, field]) => {
    const respeller = respellerOf(field);
    return respeller ? { name, respeller } : [];
  });
  if (fields.length === 0) return null;
  return (value, respell) => {
    const copy: Record<string, unknown> = { ...Object(value) };
    for (const { name, respeller } of fields) copy[name] &&= respeller(copy[name], respell);
    return copy;
  };
}

/** A function that respells each `DirectoryText` in a value of this schema; null if it has none. */
export function respellerOf(schema: z.core.$ZodType | undefined): Respeller | null {
  if (schema === DirectoryText) return (value, respell) => respell(value as string);
  if (schema instanceof z.ZodObject) return ofObject(schema);
  if (schema instanceof z.ZodArray) {
    const ofItem = respellerOf(schema.element);
    return ofItem && ((list, respell) => (list as unknown[]).map((item) => ofItem(item, respell)));
  }
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional) {
    const ofInner = respellerOf(schema.unwrap());
    return ofInner && ((value, respell) => value && ofInner(value, respell));
  }
  return null;
}
