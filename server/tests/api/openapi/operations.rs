//! Reads the operations of `openapi.json` and builds requests for them.

use std::{fmt, sync::LazyLock};

use reqwest::{Method, RequestBuilder, multipart::Form};
use serde_json::{Value, json};

use super::samples::Samples;
use crate::support::{ApiClient, ApiResponse};

static DOCUMENT: LazyLock<Value> =
    LazyLock::new(|| serde_json::from_str(include_str!("../../../openapi.json")).unwrap());

pub struct Operation {
    pub method: Method,
    pub path: &'static str,
    definition: &'static Value,
}

/// A parameter, a body, or any value inside a body.
pub struct Field {
    /// Its JSON pointer in an input, such as `/query/limit` or `/body/labelIds/0`.
    pub pointer: String,
    /// The name of its schema, such as `LabelId`. Empty for an inline schema.
    pub type_name: &'static str,
    pub schema: &'static Value,
}

/// Deletions come last, so that the other operations find their records.
pub fn list_operations() -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path, definitions) in DOCUMENT["paths"].as_object().unwrap() {
        for (method, definition) in definitions.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                path,
                definition,
            });
        }
    }
    operations.sort_by_key(|operation| operation.method == Method::DELETE);
    operations
}

impl Operation {
    pub fn is_private(&self) -> bool {
        self.definition["security"].is_null()
    }

    pub fn get_body_content_type(&self) -> Option<&'static str> {
        let contents = self.definition["requestBody"]["content"].as_object()?;
        contents.keys().next().map(String::as_str)
    }

    /// Lists each field after the fields inside it.
    pub fn list_fields(&self) -> Vec<Field> {
        let fields = self.list_top_level_fields().into_iter();
        fields.flat_map(Field::into_descendants).collect()
    }

    fn list_top_level_fields(&self) -> Vec<Field> {
        let parameters = self.definition["parameters"]
            .as_array()
            .into_iter()
            .flatten();
        let parameter_fields = parameters.map(|parameter| {
            let [location, name] = ["in", "name"].map(|key| format_value(&parameter[key]));
            Field::new(format!("/{location}/{name}"), &parameter["schema"])
        });
        let body_field = self.get_body_content_type().map(|content_type| {
            let schema = &self.definition["requestBody"]["content"][content_type]["schema"];
            Field::new("/body".into(), schema)
        });
        parameter_fields.chain(body_field).collect()
    }

    /// Returns `{path, query, body}`. An optional query parameter is null, and so is not sent.
    pub fn build_valid_input(&self, samples: &Samples) -> Value {
        let mut input = json!({ "path": {}, "query": {} });
        for field in self.list_top_level_fields() {
            let (parent_pointer, name) = field.pointer.rsplit_once('/').unwrap();
            let is_omitted = parent_pointer == "/query" && !self.requires_parameter(name);
            input.pointer_mut(parent_pointer).unwrap()[name] =
                json!((!is_omitted).then(|| samples.build_value(&field)));
        }
        input
    }

    /// Returns a valid input in which `value` has replaced whatever is at `pointer`.
    pub fn build_input_with(&self, samples: &Samples, pointer: &str, value: Value) -> Value {
        let mut input = self.build_valid_input(samples);
        *input.pointer_mut(pointer).unwrap() = value;
        input
    }

    fn requires_parameter(&self, name: &str) -> bool {
        let mut parameters = self.definition["parameters"].as_array().unwrap().iter();
        parameters.any(|parameter| parameter["name"] == name && parameter["required"] == true)
    }

    pub fn build_request_without_body(&self, client: &ApiClient, input: &Value) -> RequestBuilder {
        let mut url = client.base_url.clone();
        for template in self.path.split('/').skip(1) {
            let mut segment = template.to_owned();
            for (name, value) in input["path"].as_object().unwrap() {
                segment = segment.replace(&format!("{{{name}}}"), &format_value(value));
            }
            url.path_segments_mut().unwrap().push(&segment);
        }
        for (name, value) in input["query"].as_object().unwrap() {
            if !value.is_null() {
                url.query_pairs_mut()
                    .append_pair(name, &format_value(value));
            }
        }
        let request = client.build_request(self.method.clone(), url.as_str());
        match &client.token {
            Some(token) if self.path == "/events" => {
                request.header("Sec-WebSocket-Protocol", format!("bearer, {token}"))
            }
            _ => request,
        }
    }

    pub fn build_request(&self, client: &ApiClient, input: &Value) -> RequestBuilder {
        let (request, body) = (
            self.build_request_without_body(client, input),
            &input["body"],
        );
        match self.get_body_content_type() {
            Some("multipart/form-data") => {
                request.multipart(Form::new().text("file", format_value(&body["file"])))
            }
            Some(_) => request.json(body),
            None => request,
        }
    }

    pub async fn send_request(&self, client: &ApiClient, input: &Value) -> ApiResponse {
        ApiResponse::fetch_from(self.build_request(client, input)).await
    }
}

impl fmt::Display for Operation {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{} {}", self.method, self.path)
    }
}

impl Field {
    /// Resolves a reference, also inside the `oneOf` that makes it nullable.
    fn new(pointer: String, schema: &'static Value) -> Self {
        let mut variants = schema["oneOf"]
            .as_array()
            .into_iter()
            .flatten()
            .chain([schema]);
        let reference = variants.find_map(|variant| variant["$ref"].as_str());
        let type_name = reference
            .unwrap_or_default()
            .trim_start_matches("#/components/schemas/");
        Self {
            pointer,
            type_name,
            schema: DOCUMENT["components"]["schemas"]
                .get(type_name)
                .unwrap_or(schema),
        }
    }

    /// An array's item has the name of its array.
    pub fn get_name(&self) -> &str {
        self.pointer
            .trim_end_matches("/0")
            .rsplit('/')
            .next()
            .unwrap()
    }

    /// Returns the JSON type, apart from null.
    pub fn get_json_type(&self) -> &str {
        let json_type = &self.schema["type"];
        json_type
            .as_str()
            .or(json_type[0].as_str())
            .unwrap_or("object")
    }

    /// Returns an object's properties, or an array's first item.
    pub fn list_children(&self) -> Vec<Self> {
        if let Some(item_schema) = self.schema.get("items") {
            return vec![Self::new(format!("{}/0", self.pointer), item_schema)];
        }
        let parts = self.schema["allOf"].as_array().into_iter().flatten();
        let properties = self.schema["properties"].as_object().into_iter().flatten();
        properties
            .map(|(name, schema)| Self::new(format!("{}/{name}", self.pointer), schema))
            .chain(parts.flat_map(|part| Self::new(self.pointer.clone(), part).list_children()))
            .collect()
    }

    /// The last item is this field itself.
    fn into_descendants(self) -> Vec<Self> {
        let children = self.list_children().into_iter();
        children
            .flat_map(Self::into_descendants)
            .chain([self])
            .collect()
    }
}

/// Unlike `Value::to_string`, puts no quotes around a string.
fn format_value(value: &Value) -> String {
    value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned)
}
