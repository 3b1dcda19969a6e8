//! The files that pages load. They are compiled in, so a page makes no request to another host.

use axum::http::header::{CACHE_CONTROL, CONTENT_TYPE};
use axum::response::IntoResponse;

pub async fn get_heading_font() -> impl IntoResponse {
    create_response(
        "font/ttf",
        include_bytes!("../../../assets/Comfortaa-Bold.ttf"),
    )
}

pub async fn get_refresh_script() -> impl IntoResponse {
    create_response(
        "text/javascript",
        include_bytes!("../../../assets/refresh.js"),
    )
}

fn create_response(content_type: &'static str, content: &'static [u8]) -> impl IntoResponse {
    (
        [
            (CONTENT_TYPE, content_type),
            (CACHE_CONTROL, "max-age=86400"),
        ],
        content,
    )
}
