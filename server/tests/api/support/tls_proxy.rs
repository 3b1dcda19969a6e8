use std::io::Write;
use std::sync::Arc;

use tempfile::NamedTempFile;
use tokio::io::{AsyncReadExt, AsyncWriteExt, copy_bidirectional};
use tokio::net::TcpStream;
use tokio_rustls::TlsAcceptor;
use tokio_rustls::rustls::ServerConfig;
use tokio_rustls::rustls::crypto::ring;

use super::bind_loopback;

#[derive(Clone, Copy, PartialEq)]
pub enum TlsNegotiation {
    Implicit,
    /// The client first sends PostgreSQL's `SSLRequest` message.
    Postgres,
}

/// Terminates TLS in front of a server, with a self-signed certificate for `localhost`.
pub struct TlsProxy {
    pub port: u16,
    certificate_file: NamedTempFile,
}

impl TlsProxy {
    pub async fn start(target: String, negotiation: TlsNegotiation) -> Self {
        let identity = rcgen::generate_simple_self_signed(["localhost".into()]).unwrap();
        let mut certificate_file = NamedTempFile::new().unwrap();
        write!(certificate_file, "{}", identity.cert.pem()).unwrap();
        #[expect(deprecated, reason = "the server is built with this provider only")]
        let config = ServerConfig::builder_with_provider(Arc::new(ring::default_provider()))
            .with_safe_default_protocol_versions()
            .unwrap()
            .with_no_client_auth()
            .with_single_cert(vec![identity.cert.into()], identity.signing_key.into())
            .unwrap();
        let acceptor = TlsAcceptor::from(Arc::new(config));

        let listener = bind_loopback().await;
        let port = listener.local_addr().unwrap().port();
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_connection(
                    client,
                    acceptor.clone(),
                    target.clone(),
                    negotiation,
                ));
            }
        });
        Self {
            port,
            certificate_file,
        }
    }

    pub fn certificate_path(&self) -> &str {
        self.certificate_file.path().to_str().unwrap()
    }
}

async fn forward_connection(
    mut client: TcpStream,
    acceptor: TlsAcceptor,
    target: String,
    negotiation: TlsNegotiation,
) -> std::io::Result<()> {
    if negotiation == TlsNegotiation::Postgres {
        client.read_u64().await?;
        client.write_u8(b'S').await?;
    }
    let mut client = acceptor.accept(client).await?;
    copy_bidirectional(&mut client, &mut TcpStream::connect(target).await?).await?;
    Ok(())
}
