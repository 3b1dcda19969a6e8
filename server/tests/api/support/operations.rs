//! A valid request for every operation in the OpenAPI document.

use axum_test::TestRequest;
use serde_json::{Value, json};
use turas_server::routes::create_openapi;
use uuid::Uuid;

use super::{PASSWORD, TestApp, WalkBuilder};
use crate::groups::support::create_group_body;

pub struct Operation {
    pub method: String,
    pub path: String,
    pub is_public: bool,
    /// Valid values, as `{ "path": {..}, "query": {..}, "body": {..} }`.
    pub input: Value,
}

impl Operation {
    pub fn create_request(&self, app: &TestApp, input: &Value) -> TestRequest {
        let mut url = app.server.server_address().unwrap();
        let segments =
            self.path
                .split('/')
                .skip(1)
                .map(|segment| match segment.strip_prefix('{') {
                    Some(name) => format_parameter(&input["path"][name.trim_end_matches('}')]),
                    None => segment.to_owned(),
                });
        url.path_segments_mut().unwrap().clear().extend(segments);
        let mut request = app.server.method(self.method.parse().unwrap(), url.path());
        for (name, value) in input["query"].as_object().into_iter().flatten() {
            request = request.add_query_param(name, format_parameter(value));
        }
        match input.get("body") {
            Some(body) => request.json(body),
            None => request,
        }
    }
}

fn format_parameter(value: &Value) -> String {
    value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned)
}

pub fn list_operations() -> Vec<Operation> {
    let document = json!(create_openapi());
    let mut operations = Vec::new();
    for (path, methods) in document["paths"].as_object().unwrap() {
        for (method, definition) in methods.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase(),
                path: path.clone(),
                is_public: definition["security"] == json!([{}]),
                input: create_valid_input(&document, definition),
            });
        }
    }
    operations
}

fn create_valid_input(document: &Value, operation: &Value) -> Value {
    let mut input = json!({});
    for parameter in operation["parameters"].as_array().into_iter().flatten() {
        let name = parameter["name"].as_str().unwrap();
        input[parameter["in"].as_str().unwrap()][name] = create_valid_value(name);
    }
    let body_schema = &operation["requestBody"]["content"]["application/json"]["schema"];
    if let Some(reference) = body_schema["$ref"].as_str() {
        let schema = document.pointer(reference.trim_start_matches('#')).unwrap();
        for name in schema["properties"].as_object().unwrap().keys() {
            input["body"][name] = create_valid_value(name);
        }
        if reference.ends_with("PrayerUpload") {
            input["body"]["field_updated_at"] = json!({ "text": input["body"]["created_at"] });
        }
    }
    input
}

fn create_valid_value(name: &str) -> Value {
    let builder = WalkBuilder::new().time_offsets_s(vec![vec![0, 1_200]]);
    let walk = json!(builder.shared(true).markers(&["School"]).build());
    match name {
        "accepted_terms" | "community_enabled" | "include_track" | "send_email_code"
        | "trim_ends" => json!(true),
        "adjusted_ended_at" | "created_at" => walk["updated_at"].clone(),
        "adjusted_started_at" => walk["segments"][0]["started_at"].clone(),
        "answer" => json!({ "answered_on": "2027-01-01", "text": "Home again" }),
        "base_privacy_version" | "sort_key" => json!(0),
        "bbox" => json!("-9.1,53.2,-9.0,53.3"),
        "code" | "cursor" => json!("123456"),
        "current_password" | "new_password" | "password" => json!(PASSWORD),
        "days" => json!(90),
        "device_token" | "id" | "local_id" | "route_id" | "token" | "walker_handle"
        | "withdrawal_id" => {
            json!(Uuid::max())
        }
        "display_name" | "text" => json!("Lagan Pilgrim"),
        "email" => json!("walker@example.com"),
        "field_updated_at" => json!({ "note": walk["updated_at"] }),
        "group_ids" | "known_group_withdrawal_ids" | "known_withdrawal_ids" => json!([Uuid::max()]),
        "group_withdrawal_id" | "member_id" => json!(Uuid::max()),
        "include_geometry" | "include_past_walks" | "is_organiser" | "own_only"
        | "show_join_code" | "withdraw_streets" => json!(true),
        "boundary_polyline" | "ends_on" | "name" | "starts_on" => {
            create_group_body(json!({}))[name].take()
        }
        "completed_on" => json!("2026-06-10"),
        "join_code" => json!("K7M4Q2XP"),
        "street_id" => json!(1),
        "street_ids" => json!([1]),
        "period" => json!("week"),
        "platform" => json!("android"),
        "reason" => json!("other"),
        "route_visibility" => json!("public_named"),
        _ => walk
            .get(name)
            .unwrap_or_else(|| panic!("create_valid_value has no value for the field {name}"))
            .clone(),
    }
}
