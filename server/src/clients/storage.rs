use std::error::Error;
use std::io::Seek;
use std::time::Duration;

use anyhow::Context;
use aws_sdk_s3::Client;
use aws_sdk_s3::config::retry::RetryConfig;
use aws_sdk_s3::config::timeout::TimeoutConfig;
use aws_sdk_s3::config::{
    Credentials, Region, RequestChecksumCalculation, ResponseChecksumValidation,
};
use aws_sdk_s3::error::SdkError;
use aws_sdk_s3::presigning::PresigningConfig;
use aws_sdk_s3::primitives::ByteStream;
use aws_smithy_http_client::tls::Provider;
use aws_smithy_http_client::tls::rustls_provider::CryptoMode;
use chrono::{DateTime, Utc};
use tempfile::{SpooledData, SpooledTempFile};
use uuid::Uuid;

use super::PermanentFailure;
use crate::config::Config;

const OPERATION_TIMEOUT: Duration = Duration::from_secs(60);
const KEY_PREFIX: &str = "exports/";
const KEY_SUFFIX: &str = ".zip";

/// The S3 bucket that holds export archives.
pub struct Storage {
    client: Client,
    bucket: String,
}

impl Storage {
    pub fn new(config: &Config) -> Self {
        let http_client = aws_smithy_http_client::Builder::new()
            .tls_provider(Provider::Rustls(CryptoMode::Ring))
            .build_https();
        let credentials = Credentials::new(
            &config.s3_access_key_id,
            &config.s3_secret_access_key,
            None,
            None,
            "environment",
        );
        let client_config = aws_sdk_s3::Config::builder()
            .http_client(http_client)
            .endpoint_url(config.s3_endpoint.to_string())
            .region(Region::new(config.s3_region.clone()))
            .credentials_provider(credentials)
            .timeout_config(
                TimeoutConfig::builder()
                    .operation_timeout(OPERATION_TIMEOUT)
                    .build(),
            )
            // The job that makes the call is retried as a whole.
            .retry_config(RetryConfig::disabled())
            // Many S3-compatible servers support neither bucket subdomains nor trailing checksums.
            .force_path_style(true)
            .request_checksum_calculation(RequestChecksumCalculation::WhenRequired)
            .response_checksum_validation(ResponseChecksumValidation::WhenRequired)
            .build();
        Self {
            client: Client::from_conf(client_config),
            bucket: config.s3_bucket.clone(),
        }
    }

    pub async fn upload_archive(
        &self,
        export_id: Uuid,
        archive: SpooledTempFile,
    ) -> anyhow::Result<()> {
        let body = match archive.into_inner() {
            SpooledData::InMemory(cursor) => cursor.into_inner().into(),
            SpooledData::OnDisk(mut file) => {
                file.rewind()?;
                ByteStream::read_from().file(file.into()).build().await?
            }
        };
        self.client
            .put_object()
            .bucket(&self.bucket)
            .key(format_object_key(export_id))
            .content_type("application/zip")
            .content_disposition("attachment; filename=\"turas-data.zip\"")
            .body(body)
            .send()
            .await
            .map_err(convert_error)?;
        Ok(())
    }

    pub async fn delete_archive(&self, export_id: Uuid) -> anyhow::Result<()> {
        self.client
            .delete_object()
            .bucket(&self.bucket)
            .key(format_object_key(export_id))
            .send()
            .await?;
        Ok(())
    }

    /// Returns the export id of each archive, and the time at which it was stored.
    pub async fn list_archives(&self) -> anyhow::Result<Vec<(Uuid, DateTime<Utc>)>> {
        let request = self
            .client
            .list_objects_v2()
            .bucket(&self.bucket)
            .prefix(KEY_PREFIX);
        let pages = request.into_paginator().send().try_collect().await;
        let pages = pages
            .map_err(convert_error)
            .context("cannot list S3_BUCKET")?;
        let objects = pages.iter().flat_map(|page| page.contents());
        Ok(objects
            .filter_map(|object| {
                let stored_at = DateTime::from_timestamp_secs(object.last_modified()?.secs())?;
                Some((parse_object_key(object.key()?)?, stored_at))
            })
            .collect())
    }

    /// Signs the URL locally, so this succeeds while the storage server is down.
    pub async fn create_download_url(
        &self,
        export_id: Uuid,
        lifetime: Duration,
    ) -> anyhow::Result<String> {
        let request = self
            .client
            .get_object()
            .bucket(&self.bucket)
            .key(format_object_key(export_id))
            .presigned(PresigningConfig::expires_in(lifetime)?)
            .await?;
        Ok(request.uri().to_owned())
    }
}

fn format_object_key(export_id: Uuid) -> String {
    format!("{KEY_PREFIX}{export_id}{KEY_SUFFIX}")
}

fn parse_object_key(key: &str) -> Option<Uuid> {
    key.strip_prefix(KEY_PREFIX)?
        .strip_suffix(KEY_SUFFIX)?
        .parse()
        .ok()
}

/// A missing permission (403) or bucket (404) is permanent.
fn convert_error<E: Error + Send + Sync + 'static>(error: SdkError<E>) -> anyhow::Error {
    match error
        .raw_response()
        .map(|response| response.status().as_u16())
    {
        Some(403 | 404) => anyhow::Error::new(error).context(PermanentFailure),
        _ => error.into(),
    }
}
