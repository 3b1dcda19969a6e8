//! Generated bad input for every operation in the OpenAPI document.
//!
//! Each request differs from a valid one in a single value, so that it passes the other checks
//! and reaches the code that uses that value.

use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};
use turas_server::error::ErrorBody;
use uuid::Uuid;

use crate::groups::support::create_town;
use crate::support::{TestApp, list_operations};

const RANDOM_EDITS_PER_VALUE: usize = 8;

fn create_bad_values(valid_value: &Value, rng: &mut StdRng) -> Vec<Value> {
    let mut values: Vec<Value> = serde_json::from_value(json!([
        null,
        false,
        -1,
        0,
        181,
        4_294_967_296_u64,
        1e308,
        [],
        [null],
        {},
        "",
        " ",
        "a\0b",
        "NaN",
        "'; --",
        "%ff/..",
        "🙏".repeat(600),
        "0000-01-01T00:00:00+23:59",
        "9999-12-31T23:59:60-23:59",
        "+262142-12-31T23:59:59Z",
        "2026-06-17T12:09:60Z",
        "NaN,NaN,inf,inf",
        "180,90,-180,-90",
        "-180,-90,180,90",
        "0,0,0,0",
    ]))
    .unwrap();
    if let Some(text) = valid_value.as_str() {
        values.extend((0..RANDOM_EDITS_PER_VALUE).map(|_| {
            let mut characters: Vec<char> = text.chars().collect();
            let index = rng.random_range(0..characters.len());
            characters[index] = rng.random_range(' '..='~');
            json!(String::from_iter(characters))
        }));
    }
    values
}

/// Returns the JSON pointer of every value below `pointer`.
fn list_pointers(value: &Value, pointer: &str) -> Vec<String> {
    let keys: Vec<String> = match value.pointer(pointer).unwrap() {
        Value::Object(fields) => fields.keys().cloned().collect(),
        Value::Array(items) => (0..items.len()).map(|index| index.to_string()).collect(),
        _ => Vec::new(),
    };
    let children = keys.iter().map(|key| format!("{pointer}/{key}"));
    children
        .flat_map(|child| [list_pointers(value, &child), vec![child]].concat())
        .collect()
}

fn create_bad_inputs(valid_input: &Value, rng: &mut StdRng) -> Vec<Value> {
    let mut inputs = Vec::new();
    for pointer in list_pointers(valid_input, "") {
        for bad_value in create_bad_values(valid_input.pointer(&pointer).unwrap(), rng) {
            let mut input = valid_input.clone();
            // Segments are stored only by the first upload of a `local_id`.
            if let Some(local_id) = input.pointer_mut("/path/local_id") {
                *local_id = json!(Uuid::from_u128(rng.random()));
            }
            *input.pointer_mut(&pointer).unwrap() = bad_value;
            inputs.push(input);
        }
    }
    inputs
}

#[tokio::test]
async fn bad_input_never_causes_a_server_error() {
    let app = TestApp::with_variables(&[("RATE_LIMIT_MULTIPLIER", "1000")]).await;
    let user = app.register_user().await;
    app.import_streets(create_town()).await;
    let mut rng = StdRng::seed_from_u64(1);

    for operation in list_operations() {
        user.update_profile(json!({ "route_visibility": "public_named", "trim_ends": true }))
            .await;
        app.execute_sql("DELETE FROM groups").await;
        user.create_group(json!({ "id": Uuid::max() })).await;
        for input in create_bad_inputs(&operation.input, &mut rng) {
            let response = operation
                .create_request(&app, &input)
                .authorization_bearer(&user.token)
                .await;

            let status = response.status_code();
            let has_error_body = serde_json::from_slice::<ErrorBody>(response.as_bytes()).is_ok();
            assert!(
                status.is_success() || (status.is_client_error() && has_error_body),
                "{} {} returned {status} {} for {input}",
                operation.method,
                operation.path,
                response.text(),
            );
        }
    }
}
