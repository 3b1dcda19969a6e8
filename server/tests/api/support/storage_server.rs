use std::collections::HashMap;
use std::sync::{Arc, Mutex};

use axum::Router;
use axum::body::Bytes;
use axum::extract::State;
use axum::http::{Method, StatusCode, Uri};
use chrono::{DateTime, Utc};

use super::bind_loopback;
use super::tcp_proxy::TcpProxy;

type ObjectStore = Arc<Mutex<HashMap<String, StoredObject>>>;

struct StoredObject {
    body: Bytes,
    stored_at: DateTime<Utc>,
}

/// The S3 server at `TEST_S3_ENDPOINT`, or else an in-memory one that checks no signature.
pub struct StorageServer {
    pub proxy: TcpProxy,
}

impl StorageServer {
    pub async fn start() -> Self {
        let target = match std::env::var("TEST_S3_ENDPOINT") {
            Ok(endpoint) => endpoint
                .parse::<Uri>()
                .unwrap()
                .authority()
                .unwrap()
                .to_string(),
            Err(_) => start_in_memory_server().await,
        };
        Self {
            proxy: TcpProxy::start(target).await,
        }
    }

    pub fn variables(&self) -> impl Iterator<Item = (&'static str, String)> {
        [
            "S3_REGION",
            "S3_BUCKET",
            "S3_ACCESS_KEY_ID",
            "S3_SECRET_ACCESS_KEY",
        ]
        .into_iter()
        .map(|name| {
            (
                name,
                std::env::var(format!("TEST_{name}")).unwrap_or("test".into()),
            )
        })
        .chain([("S3_ENDPOINT", format!("http://{}", self.proxy.address))])
    }
}

async fn start_in_memory_server() -> String {
    let listener = bind_loopback().await;
    let address = listener.local_addr().unwrap();
    let router = Router::new()
        .fallback(handle_object_request)
        .with_state(ObjectStore::default());
    tokio::spawn(axum::serve(listener, router).into_future());
    address.to_string()
}

async fn handle_object_request(
    State(objects): State<ObjectStore>,
    method: Method,
    uri: Uri,
    body: Bytes,
) -> Result<Bytes, StatusCode> {
    let mut objects = objects.lock().unwrap();
    match method {
        Method::PUT => objects.insert(
            uri.path().to_owned(),
            StoredObject {
                body,
                stored_at: Utc::now(),
            },
        ),
        Method::DELETE => objects.remove(uri.path()),
        _ if uri
            .query()
            .is_some_and(|query| query.contains("list-type=2")) =>
        {
            return Ok(format_listing(&objects).into());
        }
        _ => {
            return objects
                .get(uri.path())
                .map(|object| object.body.clone())
                .ok_or(StatusCode::NOT_FOUND);
        }
    };
    Ok(Bytes::new())
}

fn format_listing(objects: &HashMap<String, StoredObject>) -> String {
    let entries = objects.iter().map(|(path, object)| {
        let (_bucket, key) = path[1..].split_once('/').unwrap();
        let time = object.stored_at;
        format!("<Contents><Key>{key}</Key><LastModified>{time:?}</LastModified></Contents>")
    });
    format!(
        "<ListBucketResult>{}</ListBucketResult>",
        String::from_iter(entries)
    )
}
