import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from "zod-openapi";
import { API_PREFIX, type Endpoint } from "@/core/api/endpoint";
import { errorBodySchema } from "@/core/api/errors";
import { VERSION } from "../packageFiles";

function successOf({ response, download }: Endpoint): ZodOpenApiResponsesObject {
  if (response)
    return { 200: { description: "Done", content: { "application/json": { schema: response } } } };
  if (download) return { 200: { description: "The file", content: { [download]: {} } } };
  return { 204: { description: "Done" } };
}

function requestBodyOf({ body, upload }: Endpoint): ZodOpenApiOperationObject["requestBody"] {
  if (upload) return { required: true, content: { "application/octet-stream": {} } };
  return body && { required: true, content: { "application/json": { schema: body } } };
}

function operationOf(endpoint: Endpoint): ZodOpenApiOperationObject {
  return {
    summary: endpoint.summary,
    tags: [endpoint.path.split("/")[1]],
    security: endpoint.access === "guest" ? [{}, { bearer: [] }] : [{ bearer: [] }],
    "x-access": endpoint.access,
    requestParams: {
      ...(endpoint.params && { path: endpoint.params }),
      ...(endpoint.query && { query: endpoint.query }),
    },
    requestBody: requestBodyOf(endpoint),
    responses: {
      ...successOf(endpoint),
      default: {
        description: "A failure",
        content: { "application/json": { schema: errorBodySchema } },
      },
    },
  };
}

export function openApiDocument(endpoints: Endpoint[], publicUrl: string): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [endpoint.method]: operationOf(endpoint) };
  }
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Plumward", version: VERSION },
    servers: [{ url: publicUrl + API_PREFIX }],
    components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    paths,
  });
}
