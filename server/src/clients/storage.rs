use std::time::Duration;

use aws_sdk_s3::Client;
use aws_sdk_s3::config::retry::RetryConfig;
use aws_sdk_s3::config::timeout::TimeoutConfig;
use aws_sdk_s3::config::{
    Credentials, Region, RequestChecksumCalculation, ResponseChecksumValidation,
};
use aws_sdk_s3::presigning::PresigningConfig;
use aws_smithy_http_client::tls::Provider;
use aws_smithy_http_client::tls::rustls_provider::CryptoMode;
use uuid::Uuid;

use crate::config::Config;

const OPERATION_TIMEOUT: Duration = Duration::from_secs(60);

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

    pub async fn upload_archive(&self, export_id: Uuid, archive: Vec<u8>) -> anyhow::Result<()> {
        self.client
            .put_object()
            .bucket(&self.bucket)
            .key(format_object_key(export_id))
            .content_type("application/zip")
            .content_disposition("attachment; filename=\"turas-data.zip\"")
            .body(archive.into())
            .send()
            .await?;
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
    format!("exports/{export_id}.zip")
}
