//! Opens the TCP or TLS stream to the message center.

use std::{io, path::Path, sync::Arc};

use anyhow::{Context, ensure};
use rustls::{
    ClientConfig, RootCertStore,
    crypto::aws_lc_rs::default_provider,
    pki_types::{CertificateDer, ServerName, pem::PemObject},
};
use rustls_platform_verifier::ConfigVerifierExt;
use tokio::net::TcpStream;
use tokio_rustls::{TlsConnector, client::TlsStream};
use tokio_util::either::Either;

use super::SmppArgs;

pub type Stream = Either<TcpStream, TlsStream<TcpStream>>;

pub struct Connector {
    host: ServerName<'static>,
    port: u16,
    tls: Option<TlsConnector>,
}

impl Connector {
    pub fn new(args: &SmppArgs) -> anyhow::Result<Self> {
        let host = ServerName::try_from(args.smpp_host.clone())
            .context("SMPP_HOST must be a host name or IP address, without a scheme or port")?;
        let tls_config = match &args.smpp_ca_file {
            _ if !args.smpp_tls => None,
            Some(path) => Some(load_tls_config(path).context("cannot load SMPP_CA_FILE")?),
            None => Some(ClientConfig::with_platform_verifier()?),
        };
        Ok(Self {
            host,
            port: args.smpp_port,
            tls: tls_config.map(|config| Arc::new(config).into()),
        })
    }

    pub async fn connect(&self) -> io::Result<Stream> {
        let stream = TcpStream::connect((&*self.host.to_str(), self.port)).await?;
        stream.set_nodelay(true)?;
        Ok(match &self.tls {
            Some(tls) => Either::Right(tls.connect(self.host.clone(), stream).await?),
            None => Either::Left(stream),
        })
    }
}

fn load_tls_config(ca_file: &Path) -> anyhow::Result<ClientConfig> {
    let mut roots = RootCertStore::empty();
    for certificate in CertificateDer::pem_file_iter(ca_file)? {
        roots.add(certificate?)?;
    }
    ensure!(!roots.is_empty(), "file has no PEM certificate");
    Ok(
        ClientConfig::builder_with_provider(default_provider().into())
            .with_safe_default_protocol_versions()?
            .with_root_certificates(roots)
            .with_no_client_auth(),
    )
}
