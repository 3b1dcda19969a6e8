//! The parts of the OpenAPI document that belong to no single handler.

use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityRequirement, SecurityScheme};
use utoipa::openapi::{self, Content, Ref, ResponseBuilder};

use crate::error::ErrorBody;

const SECURITY_SCHEME: &str = "bearer";

#[derive(OpenApi)]
#[openapi(info(title = "Turas API"), components(schemas(ErrorBody)))]
struct BaseDocument;

/// Adds the Bearer requirement, which `security(())` overrides, and the error response.
pub fn complete_document(routes: openapi::OpenApi) -> openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(routes);
    document.info.license = None;
    document.security = Some(vec![SecurityRequirement::new(
        SECURITY_SCHEME,
        Vec::<String>::new(),
    )]);
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            SECURITY_SCHEME,
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );

    let error_response = ResponseBuilder::new()
        .description("Any error")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.put,
            &mut path.post,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".into(), error_response.clone().into());
        }
    }
    document
}
