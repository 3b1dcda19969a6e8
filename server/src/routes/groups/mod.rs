mod members;
mod progress;
mod settings;
mod streets;

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(members::create_router())
        .merge(progress::create_router())
        .merge(settings::create_router())
        .merge(streets::create_router())
}
